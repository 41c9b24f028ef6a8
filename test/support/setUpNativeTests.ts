import './setUpPropertyTests';
