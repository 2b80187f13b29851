import {readFileSync} from 'node:fs';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';

// `resolve` turns the app's address for its backend into the test server's.
// `intercept(path)` may answer in its place, with `{status, text}` or 'down'.
export const network = {resolve: url => url, intercept: null, calls: []};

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
    this.request?.destroy();
  }

  send(body) {
    const {method, url, headers} = this;
    const fail = () => this.onerror({});
    const finish = status => bytes => {
      Object.assign(this, {status, responseText: bytes.toString()});
      this.onloadend();
    };
    const path = new URL(url).pathname;
    network.calls.push({path, body});
    const answer = network.intercept?.(path);
    if (answer) {
      setImmediate(
        answer === 'down' ? fail : finish(answer.status),
        answer.text,
      );
      return;
    }
    this.request = http
      .request(network.resolve(url), {method, headers, agent: false}, reply =>
        buffer(reply).then(finish(reply.statusCode), fail),
      )
      .on('error', fail)
      .end(body?.uri ? readFileSync(fileURLToPath(body.uri)) : body);
  }
};
