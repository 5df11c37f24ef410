/**
 * Usage: npm run generate:scenes -- [--seed N] [--count N] [--output DIR | --check] [OPTION...]
 *
 * Draws check-in pages as region SVGs and contact sheets, or checks them. docs/scenes.md lists the options.
 */
import { parseArgs } from 'node:util';

import { BODY_AREAS, FEELING_IDS, NEEDS } from '../src/types/checkIn';

import { checkScenes } from './scenes/checkScenes';
import { COMBINABLE_BODY_AREAS, createSceneRequests } from './scenes/sceneRequests';
import { writeElementSheets } from './scenes/writeElementSheets';
import { writeScenes } from './scenes/writeScenes';

function parseWholeNumber(optionName: string, text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new RangeError(`--${optionName} must be a whole number, received ${text}`);
  }
  return Number(text);
}

function parseList<Value extends string>(
  optionName: string,
  text: string | undefined,
  allowedValues: readonly Value[],
): Value[] | undefined {
  return text?.split(',').map((item) => {
    const value = allowedValues.find((allowedValue) => allowedValue === item);
    if (!value) {
      throw new RangeError(`--${optionName} must be one of ${allowedValues.join(', ')}, received ${item}`);
    }
    return value;
  });
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '0' },
      count: { type: 'string', default: '12' },
      output: { type: 'string', default: 'dist/scenes' },
      need: { type: 'string' },
      composition: { type: 'string' },
      feelings: { type: 'string' },
      'body-areas': { type: 'string' },
      'hold-seed': { type: 'boolean', default: false },
      mix: { type: 'boolean', default: false },
      check: { type: 'boolean', default: false },
      elements: { type: 'string', multiple: true },
    },
  });
  if (values.elements) {
    await writeElementSheets(values.elements, values.output);
    return;
  }

  const requests = createSceneRequests({
    firstSeed: parseWholeNumber('seed', values.seed),
    count: parseWholeNumber('count', values.count),
    holdsSeed: values['hold-seed'],
    mixesAnswers: values.mix,
    need: parseList('need', values.need, NEEDS)?.[0],
    compositionId: values.composition,
    feelings: parseList('feelings', values.feelings, FEELING_IDS),
    bodyAreas:
      values['body-areas'] === 'all'
        ? COMBINABLE_BODY_AREAS
        : parseList('body-areas', values['body-areas'], BODY_AREAS),
  });
  if (values.check) {
    process.exitCode = (await checkScenes(requests)) ? 0 : 1;
  } else {
    await writeScenes(requests, values.output);
  }
}

void main();
