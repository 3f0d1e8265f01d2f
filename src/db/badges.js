import { insertRow } from './insertRow';

export const insertBadgeAward = (tx, award) => insertRow(tx, 'badgeAwards', award);

/** All that badges are judged on, in one query because it runs after every answer. */
export async function readBadgeFacts(sql) {
  const { awardedIds, doneLessonIds, countedDates, ...counts } = await sql.first(`SELECT
    (SELECT json_group_array(badgeId) FROM badgeAwards) AS awardedIds,
    (SELECT json_group_array(lessonId) FROM lessonProgress WHERE status = 'done') AS doneLessonIds,
    (SELECT json_group_array(date) FROM countedDays) AS countedDates,
    (SELECT total(xp) FROM profile) AS xp,
    (SELECT count(*) FROM lessonProgress WHERE everPerfect) AS perfectLessons,
    (SELECT count(*) FROM mistakes WHERE lastClearedAt IS NOT NULL) AS mistakesCleared,
    (SELECT total(correct) FROM answerTotals) AS rightAnswers,
    (SELECT total(correct) FROM answerTotals WHERE difficulty = 3) AS rightHardAnswers,
    (SELECT total(correct) FROM answerTotals WHERE type = 'gridIn') AS rightGridIns,
    (SELECT count(*) FROM finishedDrills) AS drills,
    (SELECT count(*) FROM finishedDrills WHERE correct = answered) AS perfectDrills,
    (SELECT count(*) FROM testSessions WHERE kind = 'miniTest' AND status != 'active') AS miniTests,
    (SELECT count(*) FROM testSessions WHERE kind = 'module' AND status != 'active') AS modules,
    (SELECT total(seconds) FROM studyLog) AS studySeconds`);

  return {
    ...counts,
    awardedIds: JSON.parse(awardedIds),
    doneLessonIds: JSON.parse(doneLessonIds),
    countedDates: JSON.parse(countedDates),
  };
}
