<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M29,54a25,25 0 1,0 50,0a25,25 0 1,0 -50,0z M33.5,54a20.5,20.5 0 1,0 41,0a20.5,20.5 0 1,0 -41,0z M35,54a19,19 0 1,0 38,0a19,19 0 1,0 -38,0z M48.5,46.5h11a2,2 0 0,1 2,2v11a2,2 0 0,1 -2,2h-11a2,2 0 0,1 -2,-2v-11a2,2 0 0,1 2,-2z" />
</vector>
