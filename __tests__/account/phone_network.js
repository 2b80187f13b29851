import {readFileSync} from 'node:fs';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';

// `resolve` turns the app's address for its backend into the test server's.
export const network = {resolve: url => url, calls: []};

// As much of React Native's XMLHttpRequest as axios uses, `{uri}` bodies too.
// Axios looks for it as it loads, so import this first.
global.XMLHttpRequest = class {
  headers = {};
  onloadend = null;
  status = 0;

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return '';
  }

  abort() {
    this.request.destroy();
  }

  send(body) {
    const {method, url, headers} = this;
    const fail = () => this.onerror({});
    const finish = status => bytes => {
      Object.assign(this, {status, responseText: bytes.toString()});
      this.onloadend();
    };
    network.calls.push({path: new URL(url).pathname, body});
    this.request = http
      .request(network.resolve(url), {method, headers, agent: false}, reply =>
        buffer(reply).then(finish(reply.statusCode), fail),
      )
      .on('error', fail)
      .end(body?.uri ? readFileSync(fileURLToPath(body.uri)) : body);
  }
};
