import { getLatestCode, type ServerAddresses } from '../../dev/apiClient';
import { serveBrowserBuild } from '../../dev/browserBuild';
import { launchChromium } from '../../dev/chromium';

/** Serves the exported browser entry, and opens it in Chromium against `server`. */
export async function startBrowserApp({ apiUrl, controlUrl }: ServerAddresses) {
  const [site, browser] = await Promise.all([serveBrowserBuild(), launchChromium()]);
  const server = { apiUrl, controlUrl };

  return {
    /** Opens a new phone, and signs in on its screen when `email` is given. */
    async openPhone(email?: string, viewport = { width: 390, height: 844 }, deviceScaleFactor = 1) {
      const page = await browser.newPage({
        viewport,
        deviceScaleFactor,
        baseURL: `http://127.0.0.1:${site.port}`,
      });
      await page.addInitScript(`window.serverAddresses = ${JSON.stringify(server)}`);
      await page.goto('/');
      if (email) await signInOnPage(page, server, email);
      return page;
    },
    async close() {
      await browser.close();
      await site.close();
    },
  };
}

async function signInOnPage(page, server: ServerAddresses, email: string) {
  await fillInput(page, 'Email', email);
  await clickButton(page, 'Email me a code');
  await page.getByText('Check your email').waitFor();
  await fillInput(page, 'Code', await getLatestCode(server, email));
  await clickButton(page, 'Sign in');
  await page.getByText('Check your email').waitFor({ state: 'detached' });
}

export function clickButton(page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Waits for the load's screen, because its card has buttons of the same names and stays mounted. */
export async function openLoad(page, cardName: RegExp) {
  await clickButton(page, cardName);
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
}

function fillInput(page, name: string | RegExp, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Clicks a button that opens the camera or a picker, and answers it with the files at `paths`. */
export async function pickFiles(page, buttonName: string | RegExp, paths: string[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await fileChooser.setFiles(paths);
}
