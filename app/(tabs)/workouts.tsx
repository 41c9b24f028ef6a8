export { WorkoutLibrary as default } from '@/components/workouts/WorkoutLibrary';
