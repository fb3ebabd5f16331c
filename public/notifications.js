// Part of the service worker: takes a tap on a notification to the app.
self.addEventListener('notificationclick', (event) => {
  const { noticeId, taskId } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([tab]) => {
      if (!tab) {
        return self.clients.openWindow(`/?${new URLSearchParams({ notice: noticeId, task: taskId ?? '' })}`);
      }
      tab.postMessage({ opened: { noticeId, taskId } });
      return tab.focus();
    }),
  );
});
