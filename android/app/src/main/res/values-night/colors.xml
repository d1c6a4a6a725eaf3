<resources>
  <color name="accent">@color/logo_accent</color>
</resources>
