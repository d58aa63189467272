export { MedicinesScreen as default } from '@/features/planItems/MedicinesScreen';
