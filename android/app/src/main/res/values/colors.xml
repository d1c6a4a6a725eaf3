<resources>
  <color name="accent">#0B7A3D</color>
  <color name="logo_accent">#2ED373</color>
</resources>
