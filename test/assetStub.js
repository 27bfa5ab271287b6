// Metro resolves an image or font to a numeric asset id.
module.exports = 1;
