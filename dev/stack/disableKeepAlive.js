// Preloaded into the Firebase CLI. With --inspect-functions, the emulator names
// the function over IPC and then sends the request over HTTP. On a reused
// connection the request can arrive first, and run the previous function.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
