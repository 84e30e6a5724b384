export function NotificationHost() {
  return null;
}
