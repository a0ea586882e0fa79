name: APK

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/setup
      - run: npm ci

      - name: Write .env
        env:
          GUINZE_FIREBASE_API_KEY: ${{ vars.GUINZE_FIREBASE_API_KEY }}
          GUINZE_FIREBASE_PROJECT_ID: ${{ vars.GUINZE_FIREBASE_PROJECT_ID }}
          GUINZE_FIREBASE_REGION: ${{ vars.GUINZE_FIREBASE_REGION }}
          GUINZE_SENTRY_DSN: ${{ vars.GUINZE_SENTRY_DSN }}
          GUINZE_MAPS_API_KEY: ${{ vars.GUINZE_MAPS_API_KEY }}
        run: |
          : "${GUINZE_FIREBASE_API_KEY:?is required}"
          : "${GUINZE_FIREBASE_PROJECT_ID:?is required}"
          : "${GUINZE_FIREBASE_REGION:?is required}"
          printenv | grep '^GUINZE_' > .env

      - name: Build and sign
        working-directory: android
        env:
          ANDROID_KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ANDROID_KEYSTORE_FILE: ${{ runner.temp }}/release.keystore
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          ANDROID_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ANDROID_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
          ANDROID_VERSION_CODE: ${{ github.run_number }}
          SENTRY_AUTH_TOKEN: ${{ secrets.SENTRY_AUTH_TOKEN }}
          SENTRY_ORG: ${{ vars.SENTRY_ORG }}
          SENTRY_PROJECT: ${{ vars.SENTRY_PROJECT }}
        run: |
          base64 --decode <<< "${ANDROID_KEYSTORE_BASE64:?is required}" > "$ANDROID_KEYSTORE_FILE"
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: guinze-${{ github.run_number }}
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
