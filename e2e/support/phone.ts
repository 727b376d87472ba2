import { expect, type BrowserContext, type Page, type WebSocketRoute } from '@playwright/test';
import { API_URL } from './environment';
import { PASSWORD, type Member } from './member';

/** Every phone's clock starts on the morning of this Tuesday and runs from there. */
export const START_DATE = '2027-01-12';
export const START_TIME = new Date(`${START_DATE}T09:00:00Z`);
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

/** One simulated phone: a browser context with its own storage, clock and connection to the API. */
export class Phone {
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];

  protected constructor(readonly page: Page) {}

  static async create(context: BrowserContext) {
    await context.clock.install({ time: START_TIME });
    const phone = new Phone(await context.newPage());
    const session = await context.newCDPSession(phone.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await context.routeWebSocket(/\/sync\/notifications$/, (socket) => {
      if (phone.isOffline) return socket.close();
      socket.connectToServer();
      phone.sockets.push(socket);
    });
    return phone;
  }

  /** The topmost sheet. */
  get sheet() {
    return this.page.getByRole('dialog').last();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  async openTab(name: string) {
    await this.getTab(name).click();
  }

  async submitCredentials(email: string, password = PASSWORD) {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.getField('Password').press('Enter');
  }

  async signIn(member: Member) {
    await this.page.goto('/sign-in');
    await this.submitCredentials(member.auth.email);
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  /** Ends the process and launches the app again. */
  async restartApp() {
    await this.page.goto('/');
  }

  /** Cuts the API alone, because a restart still has to load the preview. */
  async goOffline() {
    this.isOffline = true;
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  /** Leaves every later API request pending until `goOnline`, or until the app's own timeout. */
  async suspendRequests() {
    await this.page.route(`${API_URL}/**`, () => undefined);
  }

  async goOnline() {
    this.isOffline = false;
    await this.page.unroute(`${API_URL}/**`);
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }
}
