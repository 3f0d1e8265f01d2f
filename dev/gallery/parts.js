/** A page gets only 16 GL canvases, so solids are drawn still. */
function withStillSolid(owner) {
  return owner.figure?.kind === 'solid'
    ? { ...owner, figure: { ...owner.figure, still: true } }
    : owner;
}

function questionParts(variant, place) {
  const question = withStillSolid(variant);
  const { templateId, type, difficulty, figure, options } = question;
  return [
    {
      kind: 'question',
      title: `${templateId} ${place} · ${type} · level ${difficulty}`,
      hasFigure: Boolean(figure) || options.some((option) => option.figure),
      question,
    },
    { kind: 'feedback', title: `${templateId} ${place} · feedback`, question },
  ];
}

function templateParts(course, templateId, limit) {
  const variants = course.variants(templateId);
  return variants
    .slice(0, limit)
    .flatMap((variant, index) => questionParts(variant, `${index + 1}/${variants.length}`));
}

function lessonParts(course, id) {
  const { story, worked, templateIds, review } = course.lesson(id);
  const steps = worked.map(withStillSolid);
  return [
    { kind: 'story', title: `${id} · story`, hasFigure: true, story },
    ...steps.map((step, index) => ({
      kind: 'step',
      title: `${id} · step ${index + 1}`,
      hasFigure: Boolean(step.figure),
      steps,
      index,
    })),
    ...templateIds.flatMap((templateId) => templateParts(course, templateId, 1)),
    { kind: 'review', title: `${id} · review`, review },
  ];
}

/** What to show for some lesson and template ids, in pieces small enough to pack into columns. */
export function partsOf(course, ids, { figuresOnly }) {
  const parts = ids.flatMap((id) => {
    if (course.hasLesson(id)) return lessonParts(course, id);
    if (course.templates().some((template) => template.id === id)) return templateParts(course, id);
    throw new Error(`The built course has no lesson or template "${id}".`);
  });
  return figuresOnly ? parts.filter((part) => part.hasFigure) : parts;
}
