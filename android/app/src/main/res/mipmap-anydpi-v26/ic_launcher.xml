<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_background" />
    <!-- A launcher shows the middle two thirds of each layer. -->
    <foreground>
        <inset android:drawable="@drawable/ic_guinze" android:inset="16.7%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_guinze" android:inset="16.7%" />
    </monochrome>
</adaptive-icon>
