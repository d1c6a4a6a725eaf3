<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Theme.Ninekey" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <!-- The app draws its own field borders, and AppCompat's drawable can crash a TextInput. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="Theme.Ninekey.Home">
    <item name="android:windowShowWallpaper">true</item>
    <item name="android:windowBackground">@android:color/transparent</item>
    <item name="android:colorBackgroundCacheHint">@null</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
  </style>
</resources>
