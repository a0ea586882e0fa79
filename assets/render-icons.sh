#!/usr/bin/env bash
# Renders the PNG icons from icon.svg. Requires rsvg-convert.
set -euo pipefail
cd "$(dirname "$0")"

for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  rsvg-convert icon.svg --width "${density_and_size#*:}" \
    --output "../android/app/src/main/res/mipmap-${density_and_size%:*}/ic_launcher.png"
done

# iOS rounds the corners itself, and the App Store refuses transparency.
catalog=../ios/Guinze/Images.xcassets
rsvg-convert icon.svg --width 1024 --background-color '#1757c2' \
  --output "$catalog/AppIcon.appiconset/icon.png"
for scale in 2 3; do
  rsvg-convert icon.svg --width $((96 * scale)) \
    --output "$catalog/LaunchIcon.imageset/icon@${scale}x.png"
done
