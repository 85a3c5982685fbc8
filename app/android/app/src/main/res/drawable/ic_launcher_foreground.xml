<!-- Written by scripts/make-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#E91E63" android:pathData="M35.75,32 h6.5 L38.5,44 v2 a4.5,4.5 0 0 1 -9,0 v-2 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M43.25,32 h6.5 L48.5,44 v2 a4.5,4.5 0 0 1 -9,0 v-2 Z" />
        <path android:fillColor="#E91E63" android:pathData="M50.75,32 h6.5 L58.5,44 v2 a4.5,4.5 0 0 1 -9,0 v-2 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M58.25,32 h6.5 L68.5,44 v2 a4.5,4.5 0 0 1 -9,0 v-2 Z" />
        <path android:fillColor="#E91E63" android:pathData="M65.75,32 h6.5 L78.5,44 v2 a4.5,4.5 0 0 1 -9,0 v-2 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M38,54 h32 a4,4 0 0 1 4,4 v1.5 h-9 a6,6 0 0 0 0,12 h9 v1.5 a4,4 0 0 1 -4,4 h-32 a4,4 0 0 1 -4,-4 v-15 a4,4 0 0 1 4,-4 Z" />
        <path android:fillColor="#E91E63" android:pathData="M65,61 h9.5 a2,2 0 0 1 2,2 v5 a2,2 0 0 1 -2,2 h-9.5 a4.5,4.5 0 0 1 0,-9 Z M65.5,63.75 a1.75,1.75 0 0 0 0,3.5 a1.75,1.75 0 0 0 0,-3.5 Z" />
    </group>
</vector>
