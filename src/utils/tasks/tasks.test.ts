import starterTemplates from '../../../server/dewline/task_templates/starters.json';
import { i18n } from '../../i18n';
import { getTaskTypeLabel } from './tasks';

beforeEach(() => i18n.changeLanguage('es'));

test('translates every starter name as the server does', () => {
  expect(starterTemplates.map(({ name }) => getTaskTypeLabel(name))).toEqual(
    starterTemplates.map(({ spanishName }) => spanishName),
  );
});

test('shows a free-text type as it was typed', () => {
  expect(getTaskTypeLabel('Fix sign: hole 4.')).toBe('Fix sign: hole 4.');
});
