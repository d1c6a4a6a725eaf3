<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M2.5,5a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M9.5,5a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M16.5,5a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M2.5,12a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M9.5,12a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M16.5,12a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M2.5,19a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M9.5,19a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z
      M16.5,19a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z" />
</vector>
