export type NotificationService = object;

export const deviceNotifications: NotificationService = {};
