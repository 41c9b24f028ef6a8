import { filterRides, listWorkoutFilters } from '../history';

const freeRide = { workoutKey: 'free', mode: 'free', workoutName: null };
const renamedRide = { workoutKey: 'workout-1', mode: 'interval', workoutName: 'New name' };
const originalRide = { ...renamedRide, workoutName: 'Old name' };

it('offers Zone 2 and Free Ride before either was ridden', () => {
  expect(listWorkoutFilters([]).map(({ mode }) => mode)).toEqual(['zone2', 'free']);
});

it('orders filters by their latest ride', () => {
  const filters = listWorkoutFilters([freeRide, originalRide, freeRide]);

  expect(filters.map(({ workoutKey }) => workoutKey)).toEqual(['free', 'workout-1', 'zone2']);
});

it('gives a renamed workout one filter with its latest name', () => {
  const filters = listWorkoutFilters([renamedRide, originalRide]);

  expect(filters.filter(({ mode }) => mode === 'interval')).toEqual([renamedRide]);
});

it('matches the rides of a workout under all of its names', () => {
  expect(filterRides([renamedRide, freeRide, originalRide], renamedRide)).toEqual([
    renamedRide,
    originalRide,
  ]);
});
