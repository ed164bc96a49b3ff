// firebase-functions logs one debug line for every call, through the
// console.debug that it finds when it loads. Import this module before it.
console.debug = () => {};
