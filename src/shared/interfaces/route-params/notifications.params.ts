export type NotificationsParams = {
  Inbox: undefined;
};
