import type { Locator, Page } from '@playwright/test';

const CPU_THROTTLING_RATE = 4;
/** Long enough for animations, refetches and cache writes to end. */
export const SETTLE_TIME_MS = 1500;

/** Throttles the page. Thread time leaves out the time that other processes take from it. */
export async function startProfiler(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

  async function readCpuMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  }

  async function measureCpuMs(runAction: () => Promise<unknown>) {
    const startMs = await readCpuMs();
    await runAction();
    return (await readCpuMs()) - startMs;
  }

  /** Returns the CPU time from a tap on target to the first frame that shows expectedText. */
  async function measureTapMs(target: Locator, expectedText: string) {
    const element = await target.elementHandle();
    await page.waitForTimeout(SETTLE_TIME_MS);
    return measureCpuMs(() => element.evaluate(tapAndWaitForText, expectedText));
  }

  return { measureCpuMs, measureTapMs };
}

/** Runs in the page. A screen further down the stack may hold expectedText already. */
async function tapAndWaitForText(element: HTMLElement, expectedText: string) {
  const countMatches = () => document.body.textContent.split(expectedText).length;
  const initialCount = countMatches();
  element.click();
  do await new Promise(requestAnimationFrame);
  while (countMatches() <= initialCount);
}

export function printFigure(name: string, samples: number[], unit = 'ms CPU') {
  const sorted = samples
    .toSorted((first, second) => first - second)
    .map((sample) => Math.round(sample));
  const median = sorted[Math.floor(sorted.length / 2)];
  console.info(`${name}: ${median} ${unit} (median of ${sorted.join(', ')})`);
}
