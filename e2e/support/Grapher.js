import { HOME_VIEW, shownWindow } from '../../src/calculator/viewport.js';
import { CURVE_STYLES } from '../../src/figures/plot/curves.js';
import { createFrame } from '../../src/figures/plot/frame.js';

export async function openCalculator(student) {
  await student.openTab('Practice');
  await student.card('Calculator').click();
}

/** Drives the calculator's graph tab. */
export class Grapher {
  constructor(student) {
    this.student = student;
    this.page = student.page;
    this.plot = this.page.getByRole('img', { name: /^Graph with/ });
    this.readout = this.page.getByRole('region', { name: 'Calculator' }).getByRole('status');
  }

  row(number) {
    return this.page.getByRole('textbox', { name: `Row ${number}` });
  }

  curve(number) {
    return this.plot.locator(`path[stroke="${CURVE_STYLES[number - 1].color}"]`);
  }

  /** Types the rows into an empty graph tab, and puts the keypad away. */
  async graph(...texts) {
    await this.page.getByRole('radio', { name: 'Graph', exact: true }).click();
    for (const [index, text] of texts.entries()) {
      if (index > 0) await this.student.tap('Add a row');
      await this.row(index + 1).fill(text);
    }
    await this.student.tap('Enter');
  }

  /** Where a point of the plane is on the page, before any pan or zoom. */
  async placeOf(point) {
    await this.plot.hover();
    const box = await this.plot.boundingBox();
    return createFrame(shownWindow(HOME_VIEW, box), box).toScreen(point);
  }

  async tap(point) {
    await this.page.mouse.click(...(await this.placeOf(point)));
  }

  async drag(from, to) {
    const [start, end] = [await this.placeOf(from), await this.placeOf(to)];
    await this.page.mouse.move(...start);
    await this.page.mouse.down();
    await this.page.mouse.move(...end, { steps: 20 });
    await this.page.mouse.up();
  }
}
