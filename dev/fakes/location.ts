export class FakeLocation {}
