import { dismiss } from '../dismiss.js';

export async function seeOverlay(student, see, name) {
  await student.card(name).click();
  await see(name);
  await dismiss(student.page);
}
