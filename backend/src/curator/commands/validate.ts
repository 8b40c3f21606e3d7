import { readList } from '../files/listFile';
import { zoneCautions } from '../publishing/cautions';
import { sizeObjections } from '../publishing/guards';
import { summaryOf } from '../publishing/review';
import { say } from '../terminal';

export async function validate(file: string): Promise<void> {
  const list = await readList(file);
  say(`${file} is valid: ${summaryOf(list)}.`);
  [...sizeObjections(list), ...zoneCautions(list)].forEach(say);
}
