import './console';
import './nativeMocks';
import './runtime';
import './stores';
