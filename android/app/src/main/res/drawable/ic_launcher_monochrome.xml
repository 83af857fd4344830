<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M12,4L26,20H38L52,4L54,32L40,52L32,58L24,52L10,32ZM19.5,32a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0ZM37.5,32a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0ZM27,45H37L32,52Z" />
    </group>
</vector>
