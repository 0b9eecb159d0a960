import { listLogNotesEndpoint } from '@daily-routine/domain/feelings/endpoints';
import { getWeekRange, type DateRange } from '@daily-routine/domain/insights/date-range';
import { getInsightsEndpoint } from '@daily-routine/domain/insights/endpoints';
import type { Insights } from '@daily-routine/domain/insights/schemas';
import { sql, type RawBuilder } from 'kysely';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../testing/fixtures';
import { downloadCsv, parseCsvRows } from './testing/csv';
import { generatedYear, insertGeneratedYear } from './testing/generated-year';

// PostgreSQL derives the local time from the instant, independently of the stored date and time.
const entries = sql`(
  select emotion, intensity, tags, note, created_at at time zone 'Europe/London' as local_time
  from log_entries
) as entries`;

const test = baseTest.extend('year', async ({ context, database, household }) => {
  await insertGeneratedYear(context, household);
  return {
    fetchInsights: (query: DateRange = generatedYear) =>
      household.parent.call(getInsightsEndpoint, { params: household.params, query }),
    /** Compares `actualRows` with the rows of `query`, in any order. */
    async expectSameRows(actualRows: unknown[][], query: RawBuilder<unknown>) {
      const { rows } = await query.$castTo<object>().execute(database);
      const expectedRows = rows.map((row) => Object.values(row).join('|')).sort();
      expect(expectedRows).not.toEqual([]);
      expect(actualRows.map((row) => row.join('|')).sort()).toEqual(expectedRows);
    },
  };
});

function listChartRows({ periods }: Insights) {
  return periods.flatMap(({ range, emotionCounts }) =>
    emotionCounts.map(({ emotion, count }) => [range.startDate, emotion, count]),
  );
}

describe('on a year that crosses both clock changes, SQL agrees with', () => {
  test.for(['2026-03-29', '2026-10-25'])('the chart of the week of %s', async (date, { year }) => {
    const insights = await year.fetchInsights(getWeekRange(date));

    await year.expectSameRows(
      listChartRows(insights),
      sql`select local_time::date, emotion, count(*) from ${entries}
        where date_trunc('week', local_time) = date_trunc('week', ${date}::timestamp)
        group by 1, 2`,
    );
  });

  test("the report's chart by month", async ({ year }) => {
    await year.expectSameRows(
      listChartRows(await year.fetchInsights()),
      sql`select date_trunc('month', local_time)::date, emotion, count(*) from ${entries}
        group by 1, 2`,
    );
  });

  test('the totals by emotion', async ({ year }) => {
    const { emotionCounts } = await year.fetchInsights();

    await year.expectSameRows(
      emotionCounts.map(({ emotion, count }) => [emotion, count]),
      sql`select emotion, count(*) from ${entries} group by 1`,
    );
  });

  test('the number of days with an entry', async ({ year }) => {
    const { loggedDayCount } = await year.fetchInsights();

    await year.expectSameRows(
      [[loggedDayCount]],
      sql`select count(distinct local_time::date) from ${entries}`,
    );
  });

  test('the counts by weekday and time of day', async ({ year }) => {
    const { timeSlots } = await year.fetchInsights();

    await year.expectSameRows(
      timeSlots.flatMap(({ weekday, timeOfDay, emotionCounts }) =>
        emotionCounts.map(({ emotion, count }) => [weekday, timeOfDay, emotion, count]),
      ),
      sql`select extract(isodow from local_time), case
          when extract(hour from local_time) between 5 and 11 then 'morning'
          when extract(hour from local_time) between 12 and 16 then 'afternoon'
          when extract(hour from local_time) between 17 and 20 then 'evening'
          else 'night'
        end, emotion, count(*)
        from ${entries} group by 1, 2, 3`,
    );
  });

  test('the tags of difficult feelings', async ({ year }) => {
    const { difficultTags } = await year.fetchInsights();

    await year.expectSameRows(
      difficultTags.map((row) => [row.emotion, row.tag, row.taggedCount, row.entryCount]),
      sql`select emotion, tag, count(*) as tagged_count,
          (select count(*) from log_entries where emotion = entries.emotion)
        from ${entries}, unnest(tags) as tag
        where emotion in ('worried', 'sad', 'angry', 'confused')
        group by 1, 2 order by 3 desc, 1, 2 limit 6`,
    );
  });

  test('the completion of each task in each half', async ({ year }) => {
    const { tasks } = await year.fetchInsights();

    await year.expectSameRows(
      tasks.flatMap(({ title, firstHalf, secondHalf }) => [
        [title, false, firstHalf.doneCount, firstHalf.totalCount],
        [title, true, secondHalf.doneCount, secondHalf.totalCount],
      ]),
      sql`select title, date >= '2026-07-02' as is_second_half,
          count(*) filter (where state = 'done') as done_count, count(*)
        from task_instances group by 1, 2`,
    );
  });

  test("the report's notes", async ({ year, household: { parent, params } }) => {
    const notes = await parent.call(listLogNotesEndpoint, { params, query: generatedYear });

    await year.expectSameRows(
      notes.entries.map(({ date, note }) => [date, note]),
      sql`select local_time::date, note from ${entries} where note <> ''`,
    );
  });

  test('the CSV of feelings', async ({ year, household }) => {
    await year.expectSameRows(
      parseCsvRows(await downloadCsv(household, 'feelings')),
      sql`select local_time::date, to_char(local_time, 'HH24:MI'), emotion, intensity,
          array_to_string(tags, '; '), note
        from ${entries}`,
    );
  });

  test('the CSV of task history', async ({ year, household }) => {
    await year.expectSameRows(
      parseCsvRows(await downloadCsv(household, 'tasks')),
      sql`select date, due_time, title, state,
          case state when 'done' then stars else 0 end, validated_by
        from task_instances`,
    );
  });
});
