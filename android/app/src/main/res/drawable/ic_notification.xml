<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-2" android:translateY="-2">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M12,4L26,20H38L52,4L54,32L40,52L32,58L24,52L10,32ZM19.5,32a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0ZM37.5,32a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0ZM27,45H37L32,52Z" />
    </group>
</vector>
