<resources>

    <!-- Base application theme. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <!-- The launch screen is drawn on this too. -->
        <item name="android:windowBackground">@color/page</item>
        <!-- Menus stand on these, and the app's text colors need its own ground. -->
        <item name="android:colorBackground">@color/page</item>
        <item name="android:colorBackgroundFloating">@color/page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

</resources>
