// Jest loads React Native and the app afresh for each test file, which takes longer than most tests do.
import './app/tabs';
import './app/shell';
import './app/operator';
import './app/board';
import './app/setupAndPlan';
import './app/figures';
import './app/deviceHooks';
