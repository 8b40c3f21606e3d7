import type { Feature, FileContent } from 'write-excel-file/universal-single-thread';
import {
  getCellAddress,
  insertElementMarkupAccordingToOrderOfSiblings as insertElement,
  sanitizeTextContent,
} from 'write-excel-file/utility';
import { LIMITS } from './limits';
import { choicesOf } from './readCell';
import { TAB_ORDER } from './sheets';

const SHEET_XML = 'xl/worksheets/sheet{id}.xml';

/** Offers the choices of a column in each of its cells, and still lets people type "igen". */
export const dropdowns: Feature<FileContent | string> = {
  files: {
    transform: {
      [SHEET_XML]: {
        transform(xml, options) {
          const columns = TAB_ORDER.find(({ name }) => name === options.sheet)?.columns ?? [];
          const lists = columns.map(({ field }, at) => dropdown(at, choicesOf(field))).join('');
          const markup = `<dataValidations>${lists}</dataValidations>`;
          return lists ? insertElement(xml, SHEET_XML, 'worksheet', markup) : xml;
        },
      },
    },
  },
};

function dropdown(column: number, choices: string[]): string {
  const cells = `${getCellAddress(1, column)}:${getCellAddress(LIMITS['rows on a sheet'] - 1, column)}`;
  const formula = `<formula1>"${sanitizeTextContent(choices.join(','))}"</formula1>`;
  return choices.length > 0
    ? `<dataValidation type="list" allowBlank="1" sqref="${cells}">${formula}</dataValidation>`
    : '';
}
