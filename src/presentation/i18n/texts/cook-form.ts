import type { TimingProblem } from '@domain/cooks/timing-problems';

export const cookForm = {
  newTitle: 'New cook',
  editTitle: 'Edit cook',
  title: { label: 'Title', placeholder: 'What are you cooking?', error: 'Give this cook a title' },
  grill: {
    label: 'Grill',
    placeholder: 'Choose a grill',
    error: 'Choose the grill you are using',
    add: 'Add grill',
  },
  status: { label: 'Status', error: 'Choose where this cook stands' },
  plannedAt: { label: 'Planned time', isPast: 'That time has already passed.' },
  startAt: { label: 'Start', startsNow: 'Starts when you save' },
  endAt: { label: 'End', endsNow: 'Ends when you save' },
  timingProblems: {
    planned_time_missing: 'Choose when you plan to start',
    start_in_future: 'That start is still to come. Choose an earlier one, or Planned.',
    end_before_start: 'End must be after start',
    end_in_future: 'That end is still to come. Choose an earlier one, or In progress.',
  } satisfies Record<TimingProblem['code'], string>,
  duration: {
    withoutStart: 'Add a start to log how long it took.',
    untilNow: (duration: string) => `Ending now makes it ${duration}.`,
    total: (duration: string) => `${duration} on the grill.`,
  },
  food: 'Food',
  proteins: 'Proteins',
  technique: { label: 'Technique', placeholder: 'Choose a technique' },
  weight: 'Weight',
  wood: { label: 'Wood', placeholder: 'Oak, cherry…' },
  temperatures: { title: 'Temperatures', target: 'Target', reached: 'Reached', ambient: 'Ambient' },
  notes: { label: 'Notes', placeholder: 'Rub, weather, anything worth remembering' },
  recipe: { label: 'Recipe', unlink: 'Unlink recipe' },
  saved: (title: string) => `${title} is in your cooks`,
  nextTime: 'Next time',
  similarCooks: {
    took: (count: number, duration: string) =>
      `Your ${count === 1 ? 'similar cook' : `${count} similar cooks`} took ${duration}`,
    range: (min: string, max: string) => `${min} to ${max}`,
    scaled: (text: string) => `${text}, scaled to this weight`,
  },
  serving: {
    title: 'Plan from serving time',
    serveAt: {
      label: 'Serving time',
      placeholder: 'When do you eat?',
      error: 'Choose when to eat',
    },
    cookTime: { label: 'Cook time', error: 'Enter how long it cooks' },
    restTime: 'Rest time',
    hours: (label: string) => `${label}, hours`,
    minutes: (label: string) => `${label}, minutes`,
    suggestions: { similar: 'Similar', shortest: 'Shortest', longest: 'Longest', recipe: 'Recipe' },
    start: 'Start cooking',
    offTheGrill: (time: string) => `Off the grill at ${time} to rest`,
    pastStart: {
      title: 'That start has already passed',
      message: (startAt: string, serveAt: string) =>
        `It was ${startAt}. Start now and you eat ${serveAt}.`,
    },
    confirm: 'Set planned time',
  },
};
