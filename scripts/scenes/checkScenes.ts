import { countBy, groupBy, mapValues, meanBy, round } from 'es-toolkit';

import { getFeeling } from '../../src/data/feelings';
import { drawComposition, MAX_SUBJECT_BLENDING, type DrawnComposition } from '../../src/logic/scene/drawComposition';
import type { Repair } from '../../src/logic/scene/engine/repair';
import { findSceneViolations } from '../../test/sceneInvariants';

import type { SceneRequest } from './sceneRequests';

interface PageReport extends SceneRequest, Pick<DrawnComposition, 'repairs' | 'subjectBlending' | 'attemptCount'> {
  regionCount: number;
  hasFailed: boolean;
}

const LISTED_REPAIR_COUNT = 15;

function summariseReports(reports: PageReport[]): Record<string, number> {
  const getMeanRepairCount = (kind: Repair['kind']) =>
    round(
      meanBy(reports, ({ repairs }) => repairs.filter((repair) => repair.kind === kind).length),
      1,
    );
  return {
    pages: reports.length,
    failed: reports.filter(({ hasFailed }) => hasFailed).length,
    redrawn: reports.filter(({ attemptCount }) => attemptCount > 1).length,
    blended: reports.filter(({ subjectBlending }) => subjectBlending > MAX_SUBJECT_BLENDING).length,
    'gaps/page': getMeanRepairCount('closedGap'),
    'merged/page': getMeanRepairCount('mergedSliver'),
    'inked/page': getMeanRepairCount('inkedSliver'),
  };
}

function getMeanRegionCounts(reports: PageReport[]): Record<string, number> {
  const reportsByKind = groupBy(reports, ({ feelings }) => getFeeling(feelings[0]).kind);
  return mapValues(reportsByKind, (kindReports) => Math.round(meanBy(kindReports, ({ regionCount }) => regionCount)));
}

/** Lists where each repair is for a single page, and otherwise the most frequent ones. */
function describeRepairs(reports: PageReport[]): string[] {
  const repairs = reports.flatMap((report) => report.repairs);
  if (reports.length === 1) {
    return repairs.map(({ kind, name, x, y }) => `${kind}: ${name} at ${Math.round(x)},${Math.round(y)}`);
  }
  return Object.entries(countBy(repairs, ({ kind, name }) => `${kind}: ${name}`))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, LISTED_REPAIR_COUNT)
    .map(([description, count]) => `${(count / reports.length).toFixed(2)}/page ${description}`);
}

function drawRequest(request: SceneRequest): DrawnComposition {
  try {
    return drawComposition(request.composition, request, request.seed);
  } catch (error) {
    throw new Error(`drawComposition failed for ${request.composition.id} at seed ${request.seed}`, { cause: error });
  }
}

/** Prints every broken invariant and a summary for each composition. Returns true if no page failed. */
export async function checkScenes(requests: SceneRequest[]): Promise<boolean> {
  const reports: PageReport[] = [];
  for (const request of requests) {
    const { lineArt, repairs, subjectBlending, attemptCount } = drawRequest(request);
    const violations = await findSceneViolations(lineArt);
    violations.forEach((violation) =>
      console.log(`FAILED ${request.composition.id} seed ${request.seed}: ${violation}`),
    );
    reports.push({
      ...request,
      repairs,
      subjectBlending,
      attemptCount,
      regionCount: lineArt.regions.length,
      hasFailed: violations.length > 0,
    });
  }

  const reportsByComposition = { ...groupBy(reports, ({ composition }) => composition.id), all: reports };
  console.table(mapValues(reportsByComposition, summariseReports));
  console.log('Mean region count by first feeling kind');
  console.table(mapValues(reportsByComposition, getMeanRegionCounts));
  console.log(['Repairs', ...describeRepairs(reports)].join('\n  '));
  return !reports.some(({ hasFailed }) => hasFailed);
}
