export class FakeNotifications {}
