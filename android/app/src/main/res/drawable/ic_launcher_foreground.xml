<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="28.5">
        <path
            android:pathData="M7,11 h34 M11,11 v18 M37,11 v18 M24,11 v7 M11,29 a13,11 0 0 1 26,0 M6,38 q4.5,-5 9,0 t9,0 t9,0 t9,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
