import type {TabCoordinator} from '../device.types';

export function createTabCoordinator(): TabCoordinator {
  const channel = new BroadcastChannel('pumpsetu');
  return {
    publishChange: topic => channel.postMessage(topic),
    subscribeToChanges(topic, listener) {
      function handleMessage({data}: MessageEvent): void {
        if (data === topic) {
          listener();
        }
      }
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
    // The Web Locks API exists only in a secure context.
    runExclusive: async (lockName, task) =>
      window.isSecureContext ? navigator.locks.request(lockName, task) : task(),
  };
}
