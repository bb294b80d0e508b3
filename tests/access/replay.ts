import { readRecordings, replay } from './recordings';

const DIFFERENCES_SHOWN = 3;

const total = { agrees: 0, declines: 0, differs: 0 };
const reasons = new Map();

for (const recording of readRecordings(process.argv[2])) {
  const counts = { agrees: 0, declines: 0, differs: 0 };
  const shown = new Set();
  for (const { outcome, answer, obstacles, question, policy } of replay(recording)) {
    counts[outcome] += 1;
    total[outcome] += 1;
    for (const doubt of answer.doubts) reasons.set(doubt, (reasons.get(doubt) ?? 0) + 1);
    if (outcome !== 'differs' || shown.has(policy) || shown.size === DIFFERENCES_SHOWN) continue;
    shown.add(policy);
    console.log(`  ${JSON.stringify(question)} is not ${[answer.verdict, ...obstacles]} under ${policy}`);
  }
  console.log(
    `${recording.name}: ${counts.agrees} agree, ${counts.declines} declined, ${counts.differs} differ`,
  );
}

for (const [reason, count] of reasons) console.log(`Declined ${count}: ${reason}`);
console.log(`${total.agrees} of ${total.agrees + total.declines + total.differs} answers agree`);
if (total.agrees === 0 || total.declines + total.differs > 0) process.exitCode = 1;
