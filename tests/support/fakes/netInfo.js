import { listen, phone } from '../phone';

export default {
  configure() {},
  addEventListener(listener) {
    const report = () => listener({ isConnected: phone.isConnected });
    queueMicrotask(report);
    return listen('connection', report).remove;
  },
};
