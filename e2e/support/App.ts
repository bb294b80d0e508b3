import { expect } from '@playwright/test';

const startingWith = (label) => new RegExp(`^${label.replace(/[.*]/g, '\\$&')}( |$)`);

/** Drives the app as a person does: by the names of what is on screen. */
export class App {
  constructor(readonly page) {}

  /** The open dialog or sheet if there is one, since it covers the rest. */
  get dialog() {
    return this.page.getByRole('dialog');
  }

  byRole(role, name, scope = this.page) {
    return scope.getByRole(role, { name, exact: true });
  }

  button = (name, scope?) => this.byRole('button', name, scope);
  toggle = (label) => this.byRole('switch', startingWith(label));
  /** A row's name goes on with its detail line. */
  row = (label, scope?) => this.button(startingWith(label), scope);
  checkbox = (name) => this.byRole('checkbox', name);
  field = (name, scope = this.page) =>
    scope
      .getByLabel(name, { exact: true })
      .and(this.page.locator(':is(input, textarea, [role="textbox"]):visible:not([inert] *)'));

  /** The lines that the text view has drawn, which are all of a short policy. */
  showsPolicy = (text) =>
    expect
      .poll(() => this.field('Policy text').locator('.cm-line').allTextContents())
      .toEqual(text.split(/\r?\n/));

  /** Screens beneath the current one stay in the page, hidden from assistive technology. */
  text = (text) =>
    this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)')).first();
  rows = (kind) => this.page.getByTestId(`${kind}-row`).and(this.page.getByRole('button'));

  press = (name) => this.button(name).click();
  confirm = (name) => this.button(name, this.dialog).click();
  tab = (name) => this.byRole('tab', name).click();
  back = () => this.press('Back');
  sees = (text) => expect(this.text(text)).toBeVisible();
  lacks = (text) => expect(this.text(text)).toBeHidden();

  async fillServer({ url, apiKey }, label = 'Home') {
    await this.press('Add');
    await this.field('Label').fill(label);
    await this.field('Server URL').fill(url);
    await this.checkbox('Use http anyway').click();
    await this.field('API key').fill(apiKey);
  }

  async addServer(server, label = 'Home') {
    await this.fillServer(server, label);
    await this.press('Save');
    await expect(this.button('Settings')).toBeVisible();
  }

  async openServer(label = 'Home', tab?) {
    await this.row(label).click();
    await expect(this.byRole('tab', 'Overview')).toBeVisible();
    if (tab) await this.tab(tab);
  }

  async openNode(name) {
    await this.tab('Nodes');
    await this.rows('node')
      .filter({ hasText: new RegExp(`^${name}`) })
      .click();
  }

  async openUser(name) {
    await this.tab('Users');
    await this.press(`Details for ${name}`);
  }

  async pick(opener, value) {
    await this.row(opener).click();
    await this.row(value, this.dialog).click();
  }

  /** As a phone's text-size setting would. Call it on each screen, since styles load with their screens. */
  enlargeText = (factor) =>
    this.page.evaluate((scale) => {
      window.enlarged ??= new WeakSet();
      for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
        if (!rule.selectorText?.match(/^\.r-/) || window.enlarged.has(rule)) continue;
        window.enlarged.add(rule);
        for (const name of ['fontSize', 'lineHeight']) {
          if (rule.style[name].endsWith('px')) rule.style[name] = `${parseFloat(rule.style[name]) * scale}px`;
        }
      }
    }, factor);

  storage = () => this.page.evaluate(() => ({ local: { ...localStorage }, session: { ...sessionStorage } }));

  /** Starts the app afresh, on its first screen, with what it has stored. */
  restart = () => this.page.goto(new URL('/', this.page.url()).href);

  async leaveAndReturn(whileAway?) {
    const show = (state) =>
      this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    await show('hidden');
    await whileAway?.();
    await show('visible');
  }
}
