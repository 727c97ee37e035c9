<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#1B7F46"
        android:pathData="M24,2A22,22 0,1 0,24 46A22,22 0,1 0,24 2Z" />
    <group
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateX="9"
        android:translateY="9">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12,1.5C7.9,1.5 4.6,4.8 4.6,8.9C4.6,14 10,19.9 12,22.5C14,19.9 19.4,14 19.4,8.9C19.4,4.8 16.1,1.5 12,1.5ZM9.6,5.3L16,9L9.6,12.7Z" />
    </group>
</vector>
