@import './fonts.css';
@import './base.css';
@import './controls.css';
@import './feedback.css';
@import './modal.css';
@import './layout.css';
@import './directory.css';
@import './pages.css';
