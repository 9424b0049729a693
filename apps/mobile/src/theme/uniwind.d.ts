import 'uniwind/types';
