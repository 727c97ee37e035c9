<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="30">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12,1.5C7.9,1.5 4.6,4.8 4.6,8.9C4.6,14 10,19.9 12,22.5C14,19.9 19.4,14 19.4,8.9C19.4,4.8 16.1,1.5 12,1.5ZM9.6,5.3L16,9L9.6,12.7Z" />
    </group>
</vector>
