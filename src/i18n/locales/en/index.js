import backup from './backup.json';
import badges from './badges.json';
import calculator from './calculator.json';
import common from './common.json';
import course from './course.json';
import download from './download.json';
import exam from './exam.json';
import figure from './figure.json';
import language from './language.json';
import learn from './learn.json';
import lesson from './lesson.json';
import math from './math.json';
import plan from './plan.json';
import practice from './practice.json';
import privacy from './privacy.json';
import profile from './profile.json';
import progress from './progress.json';
import question from './question.json';
import reference from './reference.json';
import rewards from './rewards.json';
import solid from './solid.json';
import tabs from './tabs.json';
import welcome from './welcome.json';
import worked from './worked.json';

export default {
  backup,
  badges,
  calculator,
  common,
  course,
  download,
  exam,
  figure,
  language,
  learn,
  lesson,
  math,
  plan,
  practice,
  privacy,
  profile,
  progress,
  question,
  reference,
  rewards,
  solid,
  tabs,
  welcome,
  worked,
};
