<manifest xmlns:android="http://schemas.android.com/apk/res/android">

  <!-- Metro serves the bundle over HTTP. -->
  <application android:usesCleartextTraffic="true" />
</manifest>
