// The name of a host component that stands in for every interface icon. React Native's mocks
// create six mock functions for each SVG element, and a screen has hundreds.
module.exports = 'Icon';
