<resources>
  <string name="app_name" translatable="false">Ninekey</string>
  <string name="screen_lock_service_label">Ninekey double-tap lock</string>
  <string name="screen_lock_service_description">Locks the screen when you double-tap an empty area of the Ninekey home screen. It does nothing else: it can’t read your screen or see what you type, and it collects no data.</string>
</resources>
