<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.27"
        android:scaleY="0.27"
        android:translateX="-0.96"
        android:translateY="-0.42">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M20 50V46a28 28 0 0 1 56 0V50ZM45.9 27a2.1 2.1 0 0 1 4.2 0V37.6L63.06 31.12a2.1 2.1 0 0 1 1.88 3.76L51.55 41.57A3.6 3.6 0 1 1 45.9 38.08Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M14 54H82Q85 54 84.6 57C83 70 74 78 62 81V83Q62 86 59 86H37Q34 86 34 83V81C22 78 13 70 11.4 57Q11 54 14 54Z" />
        <path
            android:pathData="M16.48 33.26L12.3 31.58M28.99 17.81L26.47 14.08M48 12L48 7.5M67.01 17.81L69.53 14.08M79.52 33.26L83.7 31.58"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.4" />
    </group>
</vector>
