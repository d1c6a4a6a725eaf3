<!-- With no event types and no window content, the service can only perform global actions. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools"
  android:accessibilityFeedbackType="feedbackGeneric"
  android:canRetrieveWindowContent="false"
  android:description="@string/screen_lock_service_description"
  android:isAccessibilityTool="false"
  tools:targetApi="31" />
