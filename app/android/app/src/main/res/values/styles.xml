<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/brand_navy</item>
        <item name="colorAccent">@color/brand_pink_dark</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand_navy</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
