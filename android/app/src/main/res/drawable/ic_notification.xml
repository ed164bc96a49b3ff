<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M2,12a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z M3.6,12a8.4,8.4 0 1,0 16.8,0a8.4,8.4 0 1,0 -16.8,0z M4.6,12a7.4,7.4 0 1,0 14.8,0a7.4,7.4 0 1,0 -14.8,0z M9.8,9h4.4a0.8,0.8 0 0,1 0.8,0.8v4.4a0.8,0.8 0 0,1 -0.8,0.8h-4.4a0.8,0.8 0 0,1 -0.8,-0.8v-4.4a0.8,0.8 0 0,1 0.8,-0.8z" />
</vector>
