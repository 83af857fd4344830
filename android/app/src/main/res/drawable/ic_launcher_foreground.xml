<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path android:fillColor="#0B5563" android:pathData="M12,4L26,20H38L52,4L54,32L40,52L32,58L24,52L10,32Z" />
        <path android:fillColor="#E9A23B" android:pathData="M32,34L41,50L32,58L23,50Z" />
        <path android:fillColor="#12222A" android:pathData="M28,48H36L32,53Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M20.3,32a2.7,2.7 0 1 0 5.4,0a2.7,2.7 0 1 0 -5.4,0ZM38.3,32a2.7,2.7 0 1 0 5.4,0a2.7,2.7 0 1 0 -5.4,0Z" />
    </group>
</vector>
