<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- ML Kit's dependencies declare this permission in order to send usage metrics. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
